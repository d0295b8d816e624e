export {
  findFollowingClose,
  postAccountEntry,
  postCounterpartyEntry,
} from './queries.js';
