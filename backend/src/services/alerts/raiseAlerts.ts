import { isDeepStrictEqual } from 'node:util';
import type { BackendContext } from '../../context';
import { commitRecipientChange, type AlertRecipient } from '../../db/alertRecipients';
import { createPendingPush, type Alert } from './alertMessages';
import { deliverPushes } from './deliverPushes';

/** A recipient's next state, and the alerts that the change raises. */
export type Evaluation = { recipient: AlertRecipient; alerts: Alert[] };

/** Commits and sends the result of `evaluate`, which must be pure since it can run several times. */
export async function raiseAlerts(
  context: BackendContext,
  { sellerId, recipient, tickMs }: { sellerId: string; recipient: AlertRecipient; tickMs: number },
  evaluate: (recipient: AlertRecipient) => Evaluation,
): Promise<void> {
  // Most polls change nothing, and need no transaction.
  if (isDeepStrictEqual(evaluate(recipient).recipient, recipient)) return;

  const pushes = await commitRecipientChange(
    context.firestore,
    sellerId,
    recipient.userId,
    (current) => {
      const evaluation = evaluate(current);
      return {
        recipient: evaluation.recipient,
        pushes: evaluation.alerts.map((alert) =>
          createPendingPush(sellerId, current, alert, tickMs),
        ),
      };
    },
  );
  await deliverPushes(context, sellerId, pushes);
}
