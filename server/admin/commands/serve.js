import { serve } from "../../serve.js";
import { loadSettings } from "../../settings.js";

export const serveForever = () => serve(loadSettings());
