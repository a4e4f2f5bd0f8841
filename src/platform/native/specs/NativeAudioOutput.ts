import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface OutputReport {
    /** An `AVAudioSession.Port` value, or an `AudioDeviceInfo.TYPE_*` constant in decimal. */
    portType: string;
    name: string;
    /** 0 where the platform does not report the rate of this output. */
    sampleRateHz: number;
}

export interface Spec extends TurboModule {
    /** No event is emitted before this call. */
    startEvents(): void;
    /** The outputs in use. Before Android 13, every connected output. */
    getOutputs(): Promise<OutputReport[]>;
    requestSampleRate(sampleRateHz: number): void;
    /** Does nothing before Android 14. */
    showRoutePicker(): void;

    readonly onOutputsChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('FoyerAudioOutput');
