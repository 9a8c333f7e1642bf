/** Delivers a one-time code to a phone. */
export abstract class CodeSender {
  abstract send(phone: string, code: string): Promise<{ messageId: string }>;
}
