const STANDARD_RATES = [240, 120, 60, 30];

export const BEST_FPS = STANDARD_RATES[0];

/** The standard rates up to a target (null for no limit), fastest first. */
export const ratesUpTo = (targetFps) => STANDARD_RATES.filter((fps) => fps <= (targetFps ?? BEST_FPS));

/** The next standard rate down, if there is one. */
export const rateBelow = (fps) => STANDARD_RATES.find((rate) => rate < Math.round(fps));
