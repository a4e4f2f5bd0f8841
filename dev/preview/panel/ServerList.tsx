import axios from 'axios';
import { useEffect, useState, type ReactNode } from 'react';
import { DEV_FAULTS, type DevServerInfo } from '../../fake-servers/devControl';
import { DEV_PORTS } from '../../ports';

const control = axios.create({ baseURL: `http://127.0.0.1:${DEV_PORTS.control}` });

export function ServerList(): ReactNode {
    const [servers, setServers] = useState<DevServerInfo[] | 'unavailable'>([]);

    useEffect(() => {
        control.get<DevServerInfo[]>('/servers').then(
            response => setServers(response.data),
            () => setServers('unavailable'),
        );
    }, []);

    function setFault(name: string, faultLabel: string): void {
        control
            .put(`/servers/${encodeURIComponent(name)}/fault`, { faultLabel })
            .catch(() => setServers('unavailable'));
    }

    if (servers === 'unavailable') {
        return <p>The fake servers are not running. Start them with npm run dev.</p>;
    }
    return servers.map(({ name, description, url, approvalLink, faultLabel }) => (
        <section key={name}>
            <div>
                <strong>{name}</strong> {description}
                <br />
                <code>{url}</code>
                {approvalLink && (
                    <a href={approvalLink.url} target="_blank" rel="noreferrer">
                        {approvalLink.label}
                    </a>
                )}
            </div>
            <select
                aria-label={`Fault of ${name}`}
                defaultValue={faultLabel}
                onChange={event => setFault(name, event.target.value)}
            >
                {Object.keys(DEV_FAULTS).map(label => (
                    <option key={label}>{label}</option>
                ))}
            </select>
        </section>
    ));
}
