export default function SaleAlertOffer() {
  return null;
}
