import { dialable } from '@household-care/core/safety';
import { openURL } from 'expo-linking';
import { toast } from '@/components/ui';

export const dial = (phone: string) =>
  void openURL(`tel:${dialable(phone)}`).catch(() => toast.error('dialFailed'));
