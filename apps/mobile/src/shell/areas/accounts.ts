import { ROLES } from '@kickstand/domain';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import type { Area } from '../area';

const entrance = { for: ['signedOut'], header: 'none' } as const;

export const accounts: Area = {
  tabs: [
    {
      name: 'Profile',
      path: 'profile',
      for: ROLES,
      order: 90,
      icon: CircleUserRound,
      title: (t) => t('accounts:profile.title'),
      load: () => import('../../features/profile/ProfileScreen'),
    },
  ],
  screens: [
    {
      ...entrance,
      name: 'SignIn',
      path: 'sign-in',
      title: (t) => t('accounts:signIn.title'),
      load: () => import('../../features/entrance/SignInScreen'),
    },
    {
      ...entrance,
      name: 'SignUp',
      path: 'sign-up',
      title: (t) => t('accounts:signUp.title'),
      load: () => import('../../features/entrance/SignUpScreen'),
    },
    {
      ...entrance,
      name: 'VerifyEmail',
      path: 'verify',
      title: (t) => t('accounts:verify.title'),
      load: () => import('../../features/entrance/VerifyEmailScreen'),
    },
    {
      ...entrance,
      name: 'ForgotPassword',
      path: 'forgot-password',
      title: (t) => t('accounts:forgot.title'),
      load: () => import('../../features/entrance/ForgotPasswordScreen'),
    },
    {
      ...entrance,
      name: 'ResetPassword',
      path: 'reset-password',
      title: (t) => t('accounts:reset.title'),
      load: () => import('../../features/entrance/ResetPasswordScreen'),
    },
    {
      ...entrance,
      name: 'Setup',
      path: 'setup',
      title: (t) => t('accounts:setup.title'),
      load: () => import('../../features/entrance/SetupScreen'),
    },
    {
      name: 'ChangePassword',
      path: 'profile/password',
      for: ROLES,
      title: (t) => t('accounts:password.title'),
      load: () => import('../../features/profile/ChangePasswordScreen'),
    },
    {
      name: 'SignIns',
      path: 'profile/sign-ins',
      for: ROLES,
      title: (t) => t('accounts:signIns.title'),
      load: () => import('../../features/profile/SignInsScreen'),
    },
    {
      name: 'DeleteAccount',
      path: 'delete-account',
      for: ROLES,
      title: (t) => t('accounts:deletion.title'),
      load: () => import('../../features/profile/DeleteAccountScreen'),
    },
  ],
};
