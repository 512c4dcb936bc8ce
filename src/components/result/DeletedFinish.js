import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import Label from "../common/Label";
import Page from "../common/Page";

/** iOS cannot dismiss a screen while the dialog over it is still fading, and would leave the screen stuck. */
const DIALOG_FADE_MS = 600;

/** Stands in for a finish that was deleted, and then goes back. */
export default function DeletedFinish() {
  const navigation = useNavigation();
  useEffect(() => {
    const timer = setTimeout(() => navigation.isFocused() && navigation.goBack(), DIALOG_FADE_MS);
    return () => clearTimeout(timer);
  }, [navigation]);
  return (
    <Page dark title="Result">
      <Label soft className="text-center">
        This finish has been deleted.
      </Label>
    </Page>
  );
}
