export const myWalks = {};
