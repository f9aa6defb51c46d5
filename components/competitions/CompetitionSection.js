export default function CompetitionSection() {
  return null;
}
