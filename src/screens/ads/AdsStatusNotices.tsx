export default function AdsStatusNotices() {
  return null;
}
