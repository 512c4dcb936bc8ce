import { createContext, useContext } from "react";
import { useStore } from "zustand";

export const AppContext = createContext(null);

/** The services that `createApp` built, and its `devices`. */
export const useApp = () => useContext(AppContext);

/** What `select` gives of the store of the service called `name`, or all of it. */
export const useAppStore = (name, select) => useStore(useApp()[name].store, select);
