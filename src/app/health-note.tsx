export { HealthNoteScreen as default } from '../screens/healthNote/HealthNoteScreen';
