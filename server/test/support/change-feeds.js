import { readSuccessBody } from './requests.js';

export function getChanges(member, recordType, version = '') {
  return readSuccessBody(
    member.get(`/${recordType}-changes?version=${version}`),
  );
}

/** Resolves to the changes that `member` reads after `writeRecords()`. */
export async function collectChanges(member, recordType, writeRecords) {
  const { version } = await getChanges(member, recordType);
  await writeRecords();
  return getChanges(member, recordType, version);
}
