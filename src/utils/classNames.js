import { clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins Tailwind classes; of two that conflict, the later wins. */
export const classNames = (...parts) => twMerge(clsx(parts));
