import { INVITE_CODE_LENGTH } from './teams.ts';

/** The path of an invite, both on the server and as the app's linking path. */
export function getInvitePath(inviteCode: string): string {
  return `join/${inviteCode}`;
}

/** Splits the code into two halves for reading: "ABCD-2345". */
export function formatInviteCode(inviteCode: string): string {
  const middleIndex = INVITE_CODE_LENGTH / 2;
  return `${inviteCode.slice(0, middleIndex)}-${inviteCode.slice(middleIndex)}`;
}
