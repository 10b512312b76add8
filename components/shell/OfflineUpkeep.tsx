export { NewsUpkeep as OfflineUpkeep } from './NewsUpkeep';
