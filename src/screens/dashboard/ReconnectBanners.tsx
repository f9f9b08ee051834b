import { useAccountsStore } from '../../stores/accountsStore';
import ReconnectBanner from '../signIn/ReconnectBanner';
import SignInNotice from '../signIn/SignInNotice';

export default function ReconnectBanners() {
  const accounts = useAccountsStore((state) => state.accounts);
  return (
    <>
      {accounts.map((account) => (
        <ReconnectBanner key={account.sellerId} account={account} />
      ))}
      <SignInNotice offersRetry />
    </>
  );
}
