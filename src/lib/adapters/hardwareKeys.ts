/** React Native reports no hardware keys outside a text field, so only the web twin does anything. */
export const onHardwareKey: (handle: (key: string) => boolean) => () => void = () => () => undefined;
