export { postAccountEntry, postCounterpartyEntry } from './queries.js';
