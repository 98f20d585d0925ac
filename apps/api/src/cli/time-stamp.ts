/** The present moment, fit for a file's name. */
export const timeStamp = (): string => new Date().toISOString().replace(/:|\.\d+/g, '');
