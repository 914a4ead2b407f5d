export { RepeatWeekScreen as default } from '../../screens/program/RepeatWeekScreen';
