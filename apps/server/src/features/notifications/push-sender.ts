export interface Push {
  kind: string;
  targetPath: string;
  title: string;
  body: string;
}

/** Alerts a user's devices. The notification's row is always written first. */
export abstract class PushSender {
  abstract send(userId: string, push: Push): Promise<void>;
}
