import { useState } from "react";

/**
 * A dialog's answer that can be typed. `parse(text)` gives `{ value }` or `{ error }`. Returns `choose(answer)`, `submit`,
 * and the props of the Field, whose error shows from the first submit on. `onChoose` is called after `onClose`.
 */
export function useTypedAnswer(firstText, parse, { onChoose, onClose }) {
  const [text, setText] = useState(firstText);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const { value, error } = parse(text);

  function choose(answer) {
    onClose();
    onChoose(answer);
  }
  function submit() {
    setWasSubmitted(true);
    if (!error) choose(value);
  }

  const field = {
    value: text,
    error: wasSubmitted ? error : undefined,
    onChangeText: setText,
    onSubmitEditing: submit,
  };
  return { choose, submit, field };
}
