import { generatedApi } from '../../api/generated/endpoints';
import { createPagedList } from '../../api/pagedList';

// Three images of 1 MB do not fit the default timeout on a slow connection.
const UPLOAD_TIMEOUT_MS = 60000;

const buildReportBody = ({ images, ...fields }) => {
  const body = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value)
    .forEach(([name, value]) => body.append(name, value));
  images.forEach((image) => body.append('images', image.formPart));
  return body;
};

/** Returns the tags of everything that shows or counts the reports of an event. */
export const listReportTags = (eventId) => ['Report', { type: 'Dashboard', id: eventId }];

const invalidateReportTags = (report) => (report ? listReportTags(report.eventId) : []);

export const { useCreateReportMutation, useListReportTargetsQuery, useUpdateReportMutation } =
  generatedApi.enhanceEndpoints({
    endpoints: {
      createReport: (definition) => {
        const buildRequest = definition.query;
        definition.query = (report) => ({
          ...buildRequest({ body: buildReportBody(report) }),
          timeout: report.images.length > 0 ? UPLOAD_TIMEOUT_MS : undefined,
        });
        definition.invalidatesTags = invalidateReportTags;
      },
      updateReport: { invalidatesTags: invalidateReportTags },
    },
  });

export const eventReportList = createPagedList('listEventReports', { providesTags: ['Report'] });

export const ownReportList = createPagedList('listOwnReports', { providesTags: ['Report'] });
