export { WatchBroadcastScreen as default } from '../../screens/watchBroadcast/WatchBroadcastScreen';
