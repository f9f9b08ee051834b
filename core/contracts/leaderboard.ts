export const leaderboardOperations = {};
