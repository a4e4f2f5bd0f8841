import type { BaseItemDto, BaseItemPerson } from '@jellyfin/sdk/lib/generated-client/models';
import { isVideoItem, type CastMember, type ItemDetail } from '@/domain/items';
import { MediaServerError } from '../MediaServerError';
import { mapRows, readNumber, readRecord, readString } from '../readJson';
import { readImagePath, readLogoPath } from './images';
import { mapItem } from './mapItem';
import { mapVersions } from './mapMediaSource';

function mapPeople(people: unknown, types: BaseItemPerson['Type'][]): CastMember[] {
    return mapRows(people, row => {
        const person = readRecord<BaseItemPerson>(row);
        const name = readString(person.Name);
        if (name === null || !types.some(type => type === person.Type)) {
            return null;
        }
        return {
            name,
            role: readString(person.Role),
            photoPath: readImagePath(person.Id, 'Primary', person.PrimaryImageTag),
        };
    });
}

export function mapDetail(body: unknown): ItemDetail {
    const dto = readRecord<BaseItemDto>(body);
    const item = mapItem(dto);
    if (item === null) {
        throw new MediaServerError(
            'invalidResponse',
            `Malformed or unsupported Jellyfin item of type: ${readString(dto.Type)}`,
        );
    }
    return {
        item,
        overview: readString(dto.Overview),
        genres: mapRows(dto.Genres, readString),
        contentRating: readString(dto.OfficialRating),
        communityRating: readNumber(dto.CommunityRating),
        logoPath: readLogoPath(dto),
        directors: mapPeople(dto.People, ['Director']).map(({ name }) => name),
        cast: mapPeople(dto.People, ['Actor', 'GuestStar']),
        versions: isVideoItem(item) ? mapVersions(item.id, dto.MediaSources, dto.Trickplay) : [],
    };
}
