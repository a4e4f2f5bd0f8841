declare module 'xhr2' {
    export default class NodeXmlHttpRequest {
        nodejsSet(options: { baseUrl: string }): void;
        open(method: string, url: string): void;
    }
}
