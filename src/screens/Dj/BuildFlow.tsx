import { useEffect, useState, type ReactNode } from 'react';
import type { DjRequest } from '@/dj/DjRequest';
import { djPreviewToggled, djTrackRemoved, type DjEntry } from '@/store/dj';
import { createDjBuilder } from '@/store/dj/createDjBuilder';
import { useAppDispatch } from '@/store/hooks';
import { useObservable } from '@/utility/useObservable';
import { useAppServices } from '../shared/AppServicesContext';
import { useActiveServer } from '../shared/servers/ActiveServerContext';
import { BuildingStep } from './BuildingStep';
import { PreviewStep } from './PreviewStep';
import { PromptStep } from './PromptStep';
import { getFanCoverPaths, type Suggestion } from './suggestions';

interface BuildFlowProps {
    entry: DjEntry;
    suggestions: Suggestion[];
}

/** Prompt, building and preview. */
export function BuildFlow({ entry, suggestions }: BuildFlowProps): ReactNode {
    const { lastRequest, lastResult, isPreviewOpen } = entry;
    const services = useAppServices();
    const dispatch = useAppDispatch();
    const serverId = useActiveServer().id;
    const [builder] = useState(() => createDjBuilder(services, serverId));
    const build = useObservable(builder.state, state => state);
    const [draft, setDraft] = useState(lastRequest);

    useEffect(() => builder.cancelBuild, [builder]);

    function startBuild(request: DjRequest): void {
        setDraft(request);
        void builder.startBuild(request);
    }

    function openPreview(): void {
        builder.cancelBuild();
        dispatch(djPreviewToggled({ serverId, isOpen: true }));
    }

    if (build.status === 'building') {
        return (
            <BuildingStep
                request={lastRequest}
                sampleSize={build.sampleSize}
                coverPaths={getFanCoverPaths(suggestions)}
                onCancel={builder.cancelBuild}
            />
        );
    }
    if (isPreviewOpen && lastResult) {
        return (
            <PreviewStep
                result={lastResult}
                onBack={() => dispatch(djPreviewToggled({ serverId, isOpen: false }))}
                onRebuild={() => startBuild(lastResult.request)}
                onRemoveTrack={trackId => dispatch(djTrackRemoved({ serverId, trackId }))}
            />
        );
    }
    return (
        <PromptStep
            draft={draft}
            suggestions={suggestions}
            failure={build.status === 'failed' ? build.failure : null}
            lastResult={lastResult}
            onChange={setDraft}
            onBuild={() => startBuild(draft)}
            onOpenResult={openPreview}
        />
    );
}
