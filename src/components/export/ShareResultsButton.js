import { useState } from "react";
import IconButton from "../common/IconButton";
import ShareResultsDialog from "../meet/ShareResultsDialog";

export default function ShareResultsButton({ race }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton label="Share results" icon="document-text-outline" onPress={() => setIsOpen(true)} />
      {isOpen && <ShareResultsDialog races={[race]} onClose={() => setIsOpen(false)} />}
    </>
  );
}
