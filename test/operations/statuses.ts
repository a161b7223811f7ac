/** The HTTP status that each caller gets. `anonymous` has no session; `Scenario` has the others. */
export type Statuses = ReturnType<typeof allowEveryone>;
export type CallerName = keyof Statuses;

export function allowEveryone(status: number) {
  return {
    anonymous: status,
    nonMember: status,
    removedMember: status,
    rider: status,
    coach: status,
    admin: status,
    owner: status,
  };
}

export function allowSignedIn(status: number): Statuses {
  return { ...allowEveryone(status), anonymous: 401 };
}

export function allowMembers(status: number): Statuses {
  return { ...allowSignedIn(status), nonMember: 404, removedMember: 404 };
}

export function allowCoaches(status: number): Statuses {
  return { ...allowMembers(status), rider: 403, owner: 403 };
}

export function allowAdmins(status: number): Statuses {
  return { ...allowCoaches(status), coach: 403 };
}

/** For a request that names no resource of a team, and so applies to the caller's own team. */
export function allowMembersOfAnyTeam(status: number): Statuses {
  return { ...allowMembers(status), nonMember: status };
}

export function allowCoachesOfAnyTeam(status: number): Statuses {
  return { ...allowCoaches(status), nonMember: status };
}

/** For a change to a resource that every member may see. */
export function allowOwnerAndAdmins(status: number): Statuses {
  return { ...allowAdmins(status), owner: status };
}

/** For a resource that other riders may not see. */
export function allowOwnerAndCoaches(status: number): Statuses {
  return { ...allowMembers(status), rider: 404 };
}

/** For a resource that nobody else may see. */
export function allowOwner(status: number): Statuses {
  return { ...allowOwnerAndCoaches(status), coach: 404, admin: 404 };
}
