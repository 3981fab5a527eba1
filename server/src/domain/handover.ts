interface Posting {
  roles: string[];
  officeId: string;
  active: boolean;
}

function isActiveOfficial({ roles, active }: Posting): boolean {
  return active && roles.includes('official');
}

/** An official who is deactivated or loses the role must hand over their open work. A transferred one may keep it. */
export function getHandoverNeed(currentUser: Posting, user: Posting): 'required' | 'optional' | 'none' {
  if (!isActiveOfficial(currentUser)) return 'none';
  if (!isActiveOfficial(user)) return 'required';
  return user.officeId === currentUser.officeId ? 'none' : 'optional';
}
