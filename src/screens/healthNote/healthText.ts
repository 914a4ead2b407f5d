export const WELLNESS_NOTE =
  'This is a wellness tool, not a medical device. If you have a heart condition or take heart-rate medication, talk to your doctor first.';
