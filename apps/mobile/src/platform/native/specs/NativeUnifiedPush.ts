import { TurboModuleRegistry, type TurboModule } from 'react-native';

type NativeDistributor = {
  packageName: string;
  label: string;
  isEmbeddedFcm: boolean;
};

/** The keys are unpadded base64url. */
type NativeEndpoint = {
  url: string;
  publicKey: string;
  authSecret: string;
};

/** Codegen generates the base class of UnifiedPushModule.kt from this interface. Android only. */
export interface Spec extends TurboModule {
  listDistributors(): Promise<NativeDistributor[]>;
  /** `vapidPublicKey` is unpadded base64url. Rejects on a refusal or a timeout. */
  register(
    instance: string,
    distributorPackageName: string,
    vapidPublicKey: string,
  ): Promise<NativeEndpoint>;
  unregister(instance: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('UnifiedPush');
