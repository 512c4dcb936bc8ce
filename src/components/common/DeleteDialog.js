import Button from "./Button";
import Dialog from "./Dialog";

/** Asks before something is deleted for good. */
export default function DeleteDialog({ title, message, onDelete, onClose }) {
  function confirm() {
    onClose();
    onDelete();
  }
  return (
    <Dialog icon="trash" tint="red" title={title} message={message} onClose={onClose}>
      <Button tone="red" label="Delete for good" onPress={confirm} />
      <Button label="Cancel" onPress={onClose} />
    </Dialog>
  );
}
