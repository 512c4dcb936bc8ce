import { useApp } from "../common/appContext";
import IconButton from "../common/IconButton";

export default function ShareResultsButton({ race }) {
  const { shareResults } = useApp().exports;
  return <IconButton label="Share results" icon="document-text-outline" onPress={() => shareResults(race)} />;
}
