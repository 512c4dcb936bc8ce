import "./global.css";
import { registerApp } from "./App";

registerApp();
