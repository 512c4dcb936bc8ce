export const ImpactFeedbackStyle = { Light: "light", Medium: "medium", Heavy: "heavy" };
export const NotificationFeedbackType = { Success: "success", Warning: "warning", Error: "error" };

/** Every haptic so far, by style or type. */
export const felt = [];

export const impactAsync = async (style) => void felt.push(style);
export const notificationAsync = async (type) => void felt.push(type);
