// Package media checks, converts and stores images.
package media

import (
	"context"
	"fmt"
	"net/url"
	"slices"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // registers s3://
)

// localHosts are the hosts that a file URL may have. "." makes its path relative.
var localHosts = []string{"", "localhost", "."}

// OpenBucket opens the directory (file://) or S3-compatible bucket (s3://) at bucketURL.
func OpenBucket(ctx context.Context, bucketURL string) (*blob.Bucket, error) {
	parsedURL, err := url.Parse(bucketURL)
	if err != nil {
		return nil, fmt.Errorf("parse MEDIA_BUCKET_URL: %w", err)
	}
	if parsedURL.Scheme == fileblob.Scheme {
		// fileblob ignores the host, so file://var/media would store the files in /media.
		if !slices.Contains(localHosts, parsedURL.Host) {
			return nil, fmt.Errorf("MEDIA_BUCKET_URL has the host %q; a directory's URL starts with file:///", parsedURL.Host)
		}
		query := parsedURL.Query()
		query.Set("create_dir", "true")
		// By default fileblob renames from the system's temporary directory, which fails across volumes.
		query.Set("no_tmp_dir", "true")
		query.Set("metadata", "skip")
		parsedURL.RawQuery = query.Encode()
	}
	bucket, err := blob.OpenBucket(ctx, parsedURL.String())
	if err != nil {
		return nil, fmt.Errorf("open MEDIA_BUCKET_URL: %w", err)
	}
	return bucket, nil
}
