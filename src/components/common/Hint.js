import Label from "./Label";

/** The small print under a control, where it has any. */
export default function Hint({ text }) {
  return (
    text && (
      <Label soft size="caption">
        {text}
      </Label>
    )
  );
}
