import { classNames } from "../../utils/classNames.js";
import Label from "./Label";
import Surface from "./Surface";

/** A white group of related things on a page. */
export default function Card({ title, className, children }) {
  return (
    <Surface className={classNames("gap-3 rounded-card bg-white p-4", className)}>
      {title && (
        <Label role="heading" size="heading">
          {title}
        </Label>
      )}
      {children}
    </Surface>
  );
}
