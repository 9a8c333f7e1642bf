export interface Push {
  kind: string;
  targetPath: string;
  title: string;
  body: string;
  /** The Android channel. */
  topic: string;
  /** The workspace to open, for a brand's team. */
  brandId: string | null;
  /** An alert replaces any earlier one with the same tag. */
  tag: string;
  /** It updates an alert that rang a short while ago, and makes no sound. */
  isQuiet: boolean;
  deviceTokens: string[];
}

/** Alerts a user's devices. The notification's row is always written first. */
export abstract class PushSender {
  abstract send(userId: string, push: Push): Promise<void>;
}
