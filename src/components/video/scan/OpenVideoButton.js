import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useApp } from "../../common/appContext";
import Button from "../../common/Button";
import ProblemDialog from "./ProblemDialog";

export default function OpenVideoButton(props) {
  const navigation = useNavigation();
  const { pickVideo } = useApp().videoImport;
  const [isOpening, setIsOpening] = useState(false);
  const [problem, setProblem] = useState(null);

  async function open() {
    setIsOpening(true);
    try {
      if (await pickVideo()) navigation.navigate("OpenVideo");
    } catch (error) {
      setProblem(error.message);
    }
    setIsOpening(false);
  }

  return (
    <>
      <Button
        icon="film-outline"
        label="Open a video"
        {...(isOpening && { text: "Opening…", disabled: true })}
        onPress={open}
        {...props}
      />
      {problem && (
        <ProblemDialog title="This video cannot be opened" problem={problem} onClose={() => setProblem(null)} />
      )}
    </>
  );
}
