/** Every bundled tone has ended by this playback position. */
export const TONE_END_SEC = 1.2;

/**
 * Silence pads each file to this duration. Android's speech engine requests no audio focus, so
 * other audio stays ducked only while the player runs.
 */
export const TONE_FILE_DURATION_SEC = 8;
