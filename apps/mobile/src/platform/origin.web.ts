export const apiOrigin: string = location.origin;

export const linkPrefixes: string[] = [];
