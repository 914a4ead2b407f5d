export interface BroadcastGuide {
  brand: string;
  models: string;
  steps: string[];
}

export const BROADCAST_GUIDES: BroadcastGuide[] = [
  {
    brand: 'Garmin',
    models: 'Most recent watches',
    steps: [
      'Hold the Menu button.',
      'Choose Sensors & Accessories. On newer models, choose Watch Settings, then Health & Wellness.',
      'Choose Wrist Heart Rate, then Broadcast Heart Rate.',
    ],
  },
  {
    brand: 'Fitbit',
    models: 'Charge 6',
    steps: [
      'Swipe down from the clock.',
      'Tap Broadcast HR, which may be called HR on equipment.',
      'After you pick it in this app, tap Share and then Start on the Fitbit.',
    ],
  },
  {
    brand: 'Google Pixel Watch',
    models: 'Pixel Watch 2 and newer',
    steps: [
      'Swipe down from the watch face.',
      'Tap Connected Fitness, then Connect.',
      'After you pick it in this app, accept the request to pair.',
    ],
  },
  {
    brand: 'Polar',
    models: 'Watches with heart-rate sharing',
    steps: [
      'Open Start training and choose a sport.',
      'Open the quick menu.',
      'Choose Share HR with other devices.',
    ],
  },
  {
    brand: 'COROS',
    models: 'Watches with Broadcast HR',
    steps: [
      'Hold the Back button to open the Toolbox.',
      'Choose Broadcast HR.',
      'It takes one connection at a time, so close the COROS app if it doesn’t show up.',
    ],
  },
  {
    brand: 'Suunto',
    models: 'Race, Race S, Race 2, Vertical 2',
    steps: [
      'Open the settings of your sport mode.',
      'Turn on Broadcast.',
      'Start that sport mode.',
    ],
  },
  {
    brand: 'WHOOP',
    models: 'Bands with HR Broadcast',
    steps: ['In the WHOOP app, open Device settings.', 'Turn on HR Broadcast.'],
  },
  {
    brand: 'Amazfit',
    models: 'Helio Strap',
    steps: ['In the Zepp app, open Device, then Health Monitoring.', 'Turn on Heart Rate Push.'],
  },
];

export const UNSUPPORTED_WATCHES = [
  { name: 'Samsung Galaxy Watch', reason: 'It needs an extra watch app from another maker.' },
  { name: 'Fitbit Versa, Sense and Inspire', reason: 'They can’t share a live heart rate.' },
  { name: 'The first Pixel Watch', reason: 'Sharing began with Pixel Watch 2.' },
  { name: 'Older Garmin watches', reason: 'They share over ANT+ only, not Bluetooth.' },
];
