export const talkScreens = {};
