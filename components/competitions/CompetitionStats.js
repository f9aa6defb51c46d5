export default function CompetitionStats() {
  return null;
}
