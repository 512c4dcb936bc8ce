import { shareResults } from "../../state/exports";
import IconButton from "../common/IconButton";

export default function ShareResultsButton({ race }) {
  return <IconButton label="Share results" icon="document-text-outline" onPress={() => shareResults(race)} />;
}
