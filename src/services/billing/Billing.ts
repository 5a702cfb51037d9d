import type {Entitlement, Plan} from '@/models/Entitlement';
import type {Unsubscribe} from '@/services/Unsubscribe';

export interface Product {
  plan: Plan;
  price: string;
  trialDays: number;
}

export interface Billing {
  products(): Promise<Product[]>;
  purchase(plan: Plan): Promise<'purchased' | 'cancelled' | 'failed'>;
  restore(): Promise<'restored' | 'nothing' | 'failed'>;
  onEntitlement(listener: (entitlement: Entitlement) => void): Unsubscribe;
}
