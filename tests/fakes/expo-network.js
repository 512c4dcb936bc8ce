import { wifi } from "../support/fakeWifi";

/** Both platforms answer "0.0.0.0" without Wi-Fi. */
export const getIpAddressAsync = async () => wifi.address ?? "0.0.0.0";
