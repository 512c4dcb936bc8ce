import Button from "../../common/Button";
import Dialog from "../../common/Dialog";

export default function ProblemDialog({ title, problem, onClose }) {
  return (
    <Dialog
      icon="alert-circle"
      tint="orange"
      title={title}
      message={`${problem} Nothing was changed.`}
      onClose={onClose}
    >
      <Button tone="blue" label="OK" onPress={onClose} />
    </Dialog>
  );
}
