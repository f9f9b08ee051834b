export default function LeaderboardScreen() {
  return null;
}
