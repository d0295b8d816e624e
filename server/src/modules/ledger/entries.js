export {
  findFollowingClose,
  postAccountEntry,
  postCounterpartyEntry,
  postFirstCounterpartyEntries,
} from './queries.js';
