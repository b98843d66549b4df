/** Whether the camera or the microphone has been refused. It never asks the user. */
export type IsCaptureDenied = () => Promise<boolean>
